import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton.js';
import { EmptyState } from './EmptyState.js';
import { Page } from './Page.js';

/** A full-screen error with a button back to the Library. */
export const FailureState = ({ code, onBack }) => {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon={TriangleAlert}
        title={t(`errors.${code}.title`)}
        message={t(`errors.${code}.advice`)}
      >
        <ActionButton
          isMain
          label={t('common.backToLibrary')}
          onPress={onBack}
        />
      </EmptyState>
    </Page>
  );
};
