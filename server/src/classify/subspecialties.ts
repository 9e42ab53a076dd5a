import { addTo } from './text/addTo';
import type { Tag } from './classification';
import { ownMentions, phraseTag, prominent, sentencesOf, type Hit, type Reading } from './reading';

const LEAST_SENTENCES = 3;

/** Those that the title names, or that fill a good share of what is said about their topic. */
export function subspecialties(reading: Reading, topic: string): Tag[] {
  const hits = reading.mentions.get(topic) ?? [];
  const byId = new Map<string, Hit[]>();
  for (const hit of hits) if (hit.rule.id !== topic) addTo(byId, hit.rule.id, hit);
  const most = Math.max(...[...byId.values()].map((own) => sentencesOf(reading, own)));
  const mentions = ownMentions(hits);
  const tags: Tag[] = [];
  for (const [id, own] of byId) {
    const named = own.find(({ rule }) => rule.kind === 'phrases' || rule.kind === 'abbreviations');
    const isAllThereIs = named && mentions.every(({ rule }) => rule.id === id);
    const hit = prominent(reading, own, isAllThereIs ? 1 : Math.max(LEAST_SENTENCES, most / 2));
    if (hit) tags.push(phraseTag(reading, id, named ?? hit));
  }
  return tags;
}
