import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderApp';
import { testDetail, testSummary } from '../../../../test/testArticles';
import { ArticleText } from './ArticleText';

const ABSTRACT = 'Stroke often recurs, and we tested a drug against it.';
const MORE = 'Says more than this summary';
const show = (en, others = {}) =>
  renderScreen(
    <ArticleText
      article={testDetail('1', { summaries: { en: testSummary('en', en), ...others } })}
    />,
  );
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('an empty block points to the abstract, which is one tap away', async () => {
  await show({ methods: '', abridged: false });
  expect(screen.getByText('See the original abstract below.')).toBeOnTheScreen();
  expect([screen.queryByText(MORE), screen.queryByText(ABSTRACT)]).toEqual([null, null]);
  await press('button', 'Original abstract');
  expect(screen.getByText(ABSTRACT)).toBeOnTheScreen();
});

test.each([true, undefined])(
  'it shows that there is more when abridged is %s',
  async (abridged) => {
    await show({ abridged });
    expect(screen.getByText(MORE)).toBeOnTheScreen();
  },
);

test('the abstract is open when the summary has neither results nor a conclusion', async () => {
  await show({ results: '', conclusion: '', abridged: true });
  expect(screen.getByText(ABSTRACT)).toBeOnTheScreen();
});

test('abbreviations whose definitions were left out are explained', async () => {
  await show({ abbreviations: [{ short: 'HR', long: 'hazard ratio' }] });
  expect(screen.getByText('Abbreviations: HR, hazard ratio')).toBeOnTheScreen();
});

test('a sentence that stayed in English is marked as such, among the translated ones', async () => {
  const english = 'Bleeding rose to 1.5%.';
  const results = `Hubo menos ictus. ${english} Nadie murió.`;
  await show({}, { es: testSummary('es', { results, untranslated: [english] }) });
  expect(screen.queryByText(/\[EN\]/)).toBeNull();
  await press('radio', 'Español');
  expect(screen.getByText(`Hubo menos ictus. [EN] ${english} Nadie murió.`)).toBeOnTheScreen();
  expect(screen.getByText(`[EN] ${english}`).props.accessibilityLanguage).toBe('en');
  expect(screen.getByText(/could not be translated reliably/)).toBeOnTheScreen();
});
