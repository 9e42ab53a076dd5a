import { it } from 'vitest';
import { importFiles } from '../../server/src/pipeline/run';
import { translateBacklog } from '../../server/src/summarize/translateBacklog';
import { addRun } from '../../server/test/support/addArticles';
import { EPILEPSY, RCT, recordFile } from '../../server/test/support/pipelineRig';
import { STAND_IN_LEAD, summarizerStandIn } from '../../server/test/support/summarizerStandIn';
import { PASSWORD } from '../../server/test/support/testServer';
import { expect, expectAccessible, newPhone, startServer } from '../support/browser';
import { choice, press, unfold } from '../support/chooser';
import { card, openArticle, shownTitles } from '../support/feed';

const STROKE = [['D020521', 'Stroke', true]];
const MIGRAINE = [['D008881', 'Migraine Disorders', true]];
const CASE_REPORT = [['D002363', 'Case Reports']];

const record = (pmid, title, mesh, types) => ({
  ...{ pmid, title, mesh, types },
  abstract: [
    ['OBJECTIVE', 'To describe the outcome at one year.'],
    ['METHODS', 'Outcomes were recorded at each visit.'],
    ['RESULTS', 'The risk was lower (HR 0.72).'],
    ['CONCLUSIONS', 'The outcome was better.'],
  ],
});

const WANTED = ['A randomised trial in epilepsy', 'A randomised trial after stroke'];

it('Acceptance check 1: Onboarding saves preferences', async () => {
  const server = await startServer({ DIGEST_TRANSLATE: 'on' });
  const summarizer = summarizerStandIn();
  const file = recordFile([
    record('90000001', WANTED[0], EPILEPSY, RCT),
    record('90000002', WANTED[1], STROKE, RCT),
    record('90000003', 'A randomised trial in migraine', MIGRAINE, RCT),
    record('90000004', 'An unusual epilepsy: a case report', EPILEPSY, CASE_REPORT),
  ]);
  await importFiles(server.context, [file], { summarizer });
  await translateBacklog(server.context, { summarizer });
  await addRun(server.context);

  const page = await newPhone(server);
  await page.goto('/');
  await page.getByRole('button', { name: /Create an account/ }).click();
  await page.getByLabel('Email').fill('reader@example.org');
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await press(page, 'Create account');

  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expectAccessible(page);
  await press(page, 'Continuar');

  await unfold(page, 'Temas y subespecialidades');
  await choice(page, 'Epilepsia y [^,]*').click();
  await choice(page, 'Ictus y [^,]*').click();
  await page.getByRole('searchbox').fill('RCT');
  await choice(page, 'Ensayo [a-zí ]*aleatorizado').first().click();
  await expect(page.getByText('2 en el último día')).toBeVisible();
  await press(page, 'Continuar');

  await expect(page.getByRole('heading', { name: 'Notificaciones' })).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Activar notificaciones');

  await expect.poll(async () => (await shownTitles(page)).toSorted()).toEqual(WANTED.toSorted());
  for (const title of WANTED) await expect(card(page, title)).toContainText(STAND_IN_LEAD.es);
  await openArticle(page, WANTED[0]);
  await expect(page.getByText(`${STAND_IN_LEAD.es} The risk was lower (HR 0,72).`)).toBeVisible();

  const reader = await server.signIn('reader@example.org');
  expect((await reader.get('/preferences')).body).toMatchObject({
    ...{ topicIds: ['epilepsy', 'stroke'], designIds: ['rct'], phaseIds: [], journalIds: [] },
    ...{ locale: 'es', notifyEnabled: true, version: 1 },
  });
});
