import { Modal, Pressable, StyleSheet } from 'react-native';

// Without this list, iOS forces a modal into portrait.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A full-screen modal that closes on a tap outside its content or on the system Back action. */
export const OverlayModal = ({ label, backdropColor, onClose, children }) => (
  <Modal
    aria-label={label}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    supportedOrientations={ORIENTATIONS}
    onRequestClose={onClose}
  >
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, { backgroundColor: backdropColor }]}
      onPress={onClose}
    />
    {children}
  </Modal>
);
