import caseGroups from '../../test/fixtures/follow/cases.json';
import { createReader } from '../../test/fixtures/follow/reader.js';

const cases = caseGroups.flatMap(group =>
  group.cases.map(testCase => ({ ...group, ...testCase })),
);

test.each(cases)(
  '$language: $name',
  ({ language, script, utterances, expectedTexts }) => {
    const { parsedScript, speakUtterances } = createReader(script, {
      language,
    });
    const expectedOffsets = expectedTexts.map(text =>
      text === null ? -1 : script.indexOf(text),
    );

    const { cursorToken } = speakUtterances(...utterances);

    expect(expectedOffsets).toContain(
      parsedScript.tokens.starts[cursorToken] ?? -1,
    );
  },
);
