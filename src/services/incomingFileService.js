const FILE_URI = /^(file|content):\/\//i;

/**
 * Delivers the URIs of files that other apps open with this one.
 * @param {object} dependencies.linking React Native's Linking.
 */
export const createIncomingFileService = ({ linking }) => {
  let hasReadLaunchUri = false;

  return {
    /** The first subscriber also receives the URI that launched the app. */
    onFileUri: listener => {
      const deliverUri = uri => {
        if (uri && FILE_URI.test(uri)) {
          listener(uri);
        }
      };
      if (!hasReadLaunchUri) {
        hasReadLaunchUri = true;
        linking.getInitialURL().then(deliverUri);
      }
      const subscription = linking.addEventListener('url', ({ url }) =>
        deliverUri(url),
      );
      return () => subscription.remove();
    },
  };
};
