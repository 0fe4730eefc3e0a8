#!/bin/bash
# Xcode build phase that copies the unpacked speech models into the app bundle.
set -e

# Defines NODE_BINARY.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [ "$CONFIGURATION" != "Debug" ]; then
  "$NODE_BINARY" "$SRCROOT/../tools/checkBundledModels.mjs"
fi

models_directory="$SRCROOT/../models/unpacked/vosk-models"
if [ -d "$models_directory" ]; then
  rsync -a --delete "$models_directory" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
else
  echo 'warning: This build has no speech models, so Voice mode will fail. Run `npm run models`.'
fi
