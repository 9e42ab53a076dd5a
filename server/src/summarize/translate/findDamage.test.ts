import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { describeWithShared, sharedFile } from '../../../test/support/shared';
import { findDamage } from './findDamage';

describe('the guards on a translated sentence', () => {
  it.each([
    ['nl', 'Phenytoin did not prevent seizures.', 'Fenytoïne voorkwam geen aanvallen.'],
    [
      'nl',
      'Valproate was better than placebo in 40 adults.',
      'Valproaat was beter dan placebo bij 40 volwassenen.',
    ],
    ['nl', 'The cause is unknown.', 'De oorzaak is niet bekend.'],
    ['nl', 'The cause is not known.', 'De oorzaak is onbekend.'],
    ['nl', 'Three RCTs used MRI after stroke.', "Drie RCT's gebruikten MRI na een beroerte."],
    [
      'es',
      'Lamotrigine lowered CSF levels in MS.',
      'La lamotrigina redujo los niveles en LCR en la EM.',
    ],
    ['es', 'No patient had any fall.', 'No hubo ninguna caída en los pacientes.'],
    ['es', 'This 12-week phase III trial ended.', 'Este ensayo de fase 3 de 12 semanas terminó.'],
    ['es', 'NSAIDs failed on the 10th day of HIV.', 'Los AINE no sirvieron el décimo día de VIH.'],
    ['nl', 'Stop if you deem it needed.', 'Stop als u het nodig acht.'],
    ['nl', 'GAIT IN OLD AGE.', 'HET LOOPPATROON OP HOGE LEEFTIJD.'],
    ['es', 'However, both groups improved.', 'Sin embargo, los dos grupos mejoraron.'],
  ])('pass %s for "%s"', (lang, source, output) => {
    expect(findDamage(source, output, lang)).toEqual([]);
  });

  it.each([
    ['numbers', 'nl', 'Of 80 adults, 12 fell.', 'Van de volwassenen vielen er 12.'],
    ['numbers', 'nl', 'Rates were 12% and 12%.', 'De percentages waren 12%.'],
    ['numbers', 'es', 'Rates were 45% and 30%.', 'Las tasas fueron 30% y 45%.'],
    ['numbers', 'es', 'Forty adults took part.', 'Participaron catorce adultos.'],
    ['numbers', 'nl', 'Seven adults fell.', 'Acht volwassenen vielen.'],
    ['names', 'es', 'Ocrelizumab was given.', 'Se administró omalizumab.'],
    ['names', 'nl', 'DAWN ended early.', 'Dageraad eindigde vroeg.'],
    ['names', 'nl', 'MS is common.', 'De lidstaten komen vaak voor.'],
    ['names', 'es', 'The Clarity study ended.', 'El estudio Claridad terminó.'],
    ['terms', 'nl', 'Stroke is common.', 'Een streek komt vaak voor.'],
    [
      'treatments',
      'es',
      'Aspirin was better than warfarin.',
      'La warfarina fue mejor que la aspirina.',
    ],
    ['negation', 'nl', 'The drug did not help.', 'Het geneesmiddel hielp.'],
    ['negation', 'es', 'It helped at night.', 'No ayudó por la noche.'],
    [
      'negation',
      'es',
      'Pain did not change and gait did not either.',
      'El dolor no cambió y la marcha sí que lo hizo.',
    ],
    ['direction', 'es', 'Risk was lower in women.', 'El riesgo fue mayor en mujeres.'],
    [
      'garbled',
      'nl',
      'Most of the adults who took part stayed until the very end.',
      'De meeste volwassenen.',
    ],
    [
      'garbled',
      'nl',
      'Most adults stayed to the end.',
      'De meeste meeste meeste bleven tot het einde.',
    ],
    [
      'garbled',
      'es',
      'Future work must shift focus toward smaller groups.',
      'Future work must shift focus toward smaller groups.',
    ],
  ])('find damage to %s in %s for "%s"', (damage, lang, source, output) => {
    expect(findDamage(source, output, lang)).toEqual([damage]);
  });
});

describeWithShared('the guards on professional Spanish', () => {
  it('rarely object, except to abbreviations that were translated', () => {
    const lines = readFileSync(sharedFile('summaries/tico19-pubmed-en-es.jsonl'), 'utf8')
      .trim()
      .split('\n');
    // The even lines served to write the guards.
    const pairs = lines.filter((_, i) => i % 2 === 1).map((line) => JSON.parse(line));
    const rejected = pairs.filter(({ en, es }) =>
      findDamage(en, es, 'es').some((damage) => damage !== 'names'),
    );
    expect(rejected.length / pairs.length).toBeLessThan(0.05);
  });
});
