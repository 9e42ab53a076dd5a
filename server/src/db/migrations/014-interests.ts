import type { Db } from '../store';
import { runStatements } from './runStatements';

export function createInterests(tx: Db): Promise<void> {
  return runStatements(
    tx,
    `
    alter table preferences rename column selection to "feedFilter";
    update preferences set "feedFilter" =
      '{"muted":{"topicIds":[],"designIds":[],"journalIds":[],"terms":[]},' ||
      '"interests":[{"id":"_first","name":null,"terms":[],' || substr("feedFilter", 2) || ']}';
    alter table preferences drop column "savedBy";
    alter table preferences add column "editTimes" text;
    `,
  );
}
