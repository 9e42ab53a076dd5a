import { fireEvent, screen } from '@testing-library/react-native';
import { preferenceServer } from '../../../../test/preferenceServer';
import { renderScreen } from '../../../../test/renderApp';
import { testCatalog } from '../../../../test/testCatalog';
import { JournalsScreen } from './JournalsScreen';

const search = (query) => fireEvent.changeText(screen.getByRole('searchbox'), query);

beforeEach(async () => {
  const catalog = testCatalog({ bmj: { active: false } });
  const { replies } = preferenceServer({ journalIds: ['lancet'] }, catalog);
  await renderScreen(<JournalsScreen />, { replies });
});

describe('Journals we read', () => {
  it('lists the active journals by category and field, with what they bring', () => {
    expect(screen.getByText(/we check 4 journals/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'General medicine, 1 journal' }));
    const facts = 'Leading · About 4 articles a week · Neurology articles only';
    expect(screen.getByText(facts)).toBeOnTheScreen();
    expect(screen.getByText('In your selection')).toBeOnTheScreen();
    expect(screen.queryByText('BMJ')).toBeNull();
  });

  it.each([
    ['jnnp', /Neurosurgery and Psychiatry/],
    ['00068950', 'Brain'],
    ['epileptology', 'Seizure'],
    ['bmj', 'No longer read'],
    ['nature', /curator can add it/],
  ])('answers a search for "%s"', (query, text) => {
    search(query);
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByText('The Lancet')).toBeNull();
  });
});
