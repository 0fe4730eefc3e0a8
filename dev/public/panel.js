/** The control panel beside the phone frame. It operates the app's `window.cuewrenDev`. */
import { connectPhoneFrame } from './phoneFrame.js';

const STATUS_INTERVAL_MS = 200;

const getElement = id => document.getElementById(id);
const isChecked = id => getElement(id).checked;
const phone = getElement('phone');

// Each launch of the app replaces this.
let controls = null;

const showMessage = text => {
  getElement('panel-message').textContent = text;
};

const relaunchApp = () => {
  getElement('app-controls').disabled = true;
  phone.src = '/app';
};

const applyCheckboxes = () => {
  controls.setReaderEnabled(!isChecked('stay-silent'));
  controls.setMicrophonePermission(!isChecked('deny-microphone'));
  controls.setModelLoadError(
    isChecked('fail-model-load') ? 'model_load' : null,
  );
  controls.setStorageFailure({
    reads: isChecked('fail-reads'),
    writes: isChecked('fail-writes'),
  });
};

const describeRecognizer = () => {
  if (controls.isVoskInUse()) {
    return `Real Vosk on your microphone, with ${controls.getLoadedModelName()}.`;
  }
  const languages = new Set(
    controls.installedModels.map(model => model.language),
  );
  return languages.size > 0
    ? `Real Vosk for scripts in ${[...languages].join(
        ', ',
      )}. A simulated reader for the others.`
    : 'A simulated reader. Open a script and press Start, and it reads for you.';
};

const updateBadge = (id, isActive, activeText, inactiveText) => {
  getElement(id).textContent = isActive ? activeText : inactiveText;
  getElement(id).classList.toggle('active', isActive);
};

const updateStatus = () => {
  if (!controls) {
    return;
  }
  const isListening = controls.isMicrophoneOpen();
  getElement('recognizer-summary').textContent = describeRecognizer();
  getElement('speech-controls').disabled =
    !isListening || controls.isVoskInUse();
  updateBadge(
    'microphone-badge',
    isListening,
    'Microphone open',
    'Microphone closed',
  );
  updateBadge(
    'screen-badge',
    controls.isScreenKeptAwake(),
    'Screen kept awake',
    'Screen may sleep',
  );
};

const addSamples = async () => {
  const fileNames = await (await fetch('/samples')).json();
  for (const name of fileNames) {
    const content = await (await fetch(`/samples/${name}`)).text();
    const result = await controls.addScript({ name, content });
    if (!result.ok) {
      throw new Error(`Importing ${name} failed with ${result.code}.`);
    }
  }
  relaunchApp();
};

const openIncomingFile = async file =>
  controls.openIncomingFile({
    name: file.name,
    mimeType: file.type || null,
    content: new Uint8Array(await file.arrayBuffer()),
  });

const queueTakeFile = async file => {
  const take = JSON.parse(await file.text());
  if (typeof take?.script !== 'string' || !Array.isArray(take.events)) {
    throw new Error(
      `${file.name} is not a take: it needs "script" and "events".`,
    );
  }
  controls.queueTake(take);
  controls.openIncomingFile({
    name: file.name.replace(/(\.json)?$/i, '.txt'),
    content: take.script,
  });
  showMessage(`Press Start at the top of the script to replay ${file.name}.`);
};

const speakTypedText = event => {
  event.preventDefault();
  controls.interjectText(getElement('speak-text').value);
  event.target.reset();
};

/** Runs `action` on an element's event, and shows any error in the panel. */
const bindAction = (id, eventName, action) =>
  getElement(id).addEventListener(eventName, async event => {
    showMessage('');
    try {
      await action(event);
    } catch (error) {
      showMessage(error.message);
    }
  });

const bindFileAction = (buttonId, inputId, action) => {
  bindAction(buttonId, 'click', () => getElement(inputId).click());
  bindAction(inputId, 'change', ({ target }) => {
    const [file] = target.files;
    // Without this, choosing the same file again fires no change event.
    target.value = '';
    return action(file);
  });
};

bindAction('add-samples', 'click', addSamples);
bindFileAction('open-with', 'open-with-file', openIncomingFile);
bindFileAction('replay-take', 'take-file', queueTakeFile);
bindAction('ad-lib', 'click', () => controls.speakAdLib());
bindAction('skip-sentence', 'click', () => controls.skipSentence());
bindAction('speak-form', 'submit', speakTypedText);
bindAction('simulate-call', 'click', () => controls.simulateCall());
bindAction('relaunch', 'click', relaunchApp);
for (const checkbox of document.querySelectorAll('[type=checkbox]')) {
  bindAction(checkbox.id, 'change', applyCheckboxes);
}

window.addEventListener('cuewrendevready', event => {
  controls = event.detail;
  controls.onMicrophoneChange(isOpen => {
    if (isOpen) {
      showMessage('');
    }
  });
  applyCheckboxes();
  getElement('app-controls').disabled = false;
});

connectPhoneFrame({
  stage: getElement('stage'),
  phone,
  sizeSelect: getElement('screen-size'),
  rotateButton: getElement('rotate'),
});
setInterval(updateStatus, STATUS_INTERVAL_MS);
relaunchApp();
