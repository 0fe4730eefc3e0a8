import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureState } from '../../components/common/FailureState.js';
import { ProgressOverlay } from '../../components/common/ProgressOverlay.js';
import { useOpenedScript } from '../../hooks/useOpenedScript.js';
import { createStylesHook } from '../../theme/createStylesHook.js';
import { PrompterContent } from './PrompterContent.js';

const PrompterScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const result = useOpenedScript(route.params.scriptId);

  if (result?.ok === false) {
    return <FailureState code={result.code} onBack={navigation.goBack} />;
  }
  return (
    <View testID="prompter" style={styles.screen}>
      {result ? (
        <PrompterContent
          key={result.value.script.id}
          {...result.value}
          onBack={navigation.goBack}
        />
      ) : (
        <ProgressOverlay message={t('prompter.opening')} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(palette => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: palette.scriptBackground,
  },
}));

export default PrompterScreen;
