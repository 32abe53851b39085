import { t } from 'i18next';

import type { Zone, ZoneSummary } from '@/api/generated/api';
import { getBand, needsCare } from '@/constants/bands';
import { METRICS, type Metric } from '@/constants/skin';
import { describeAreas } from '@/i18n/areas';
import { formatList } from '@/i18n/format';

import { capitalizeSentence } from './care/careLabels';

const MIN_WHOLE_FACE_ZONE_COUNT = 4;
/** Keeps the edge of a band from singling out one of two zones with nearly equal scores. */
const MAX_SIMILAR_DIFFERENCE = 5;

/** A clause names one of these at most, which keeps the sentence short. */
const AREAS: Zone[][] = [['forehead', 'nose'], ['left_cheek', 'right_cheek'], ['chin']];

/** A metric that needs care. */
interface Observation {
  metric: Metric;
  score: number;
  /** The zones that need care and are in the band of `score` or close to it, highest first. */
  results: ZoneSummary[];
}

interface Clause {
  adjective: string;
  noun: string;
  location: string;
}

const isSimilar = (score: number, topScore: number) =>
  getBand(score) === getBand(topScore) || topScore - score <= MAX_SIMILAR_DIFFERENCE;

const isOilProne = ({ poreType }: ZoneSummary) => poreType === 'oil_prone';

function listObservations(zones: readonly ZoneSummary[]): Observation[] {
  return METRICS.map((metric) => {
    const getScore = (result: ZoneSummary) => result[metric] ?? 0;
    const treatedZones = zones.filter((result) => needsCare(result.zone, metric, result[metric]));
    const score = Math.max(...treatedZones.map(getScore));
    const results = treatedZones
      .filter((result) => isSimilar(getScore(result), score))
      .sort((first, second) => getScore(second) - getScore(first));
    return { metric, score, results };
  })
    .filter(({ results }) => results.length > 0)
    .sort((first, second) => second.score - first.score);
}

function chooseAdjective({ metric, score, results }: Observation): string {
  if (metric === 'poreSize' && results.every(({ poreType }) => poreType === 'firmness_related')) {
    const isTeardrop = results.every(({ poreShape }) => poreShape === 'teardrop');
    return t(isTeardrop ? 'report.findings.teardrop' : 'report.findings.stretched');
  }
  const high = t(`report.findings.bands.${getBand(score)}`);
  const low = t(`report.findings.bands.${getBand(results.at(-1)?.[metric] ?? score)}`);
  return low === high ? high : t('report.findings.bandRange', { low, high });
}

function buildClause(observation: Observation): Clause {
  const noun = t(`report.findings.nouns.${observation.metric}`);
  if (observation.results.length >= MIN_WHOLE_FACE_ZONE_COUNT) {
    return {
      adjective: chooseAdjective(observation),
      noun,
      location: t('report.findings.acrossFace'),
    };
  }
  const highestZone = observation.results[0]?.zone;
  const area = AREAS.find((zones) => zones.some((zone) => zone === highestZone));
  const results = observation.results.filter(({ zone }) => area?.includes(zone));
  const areas = describeAreas(results.map(({ zone }) => zone));
  return {
    adjective: chooseAdjective({ ...observation, results }),
    noun,
    location: t('report.findings.inAreas', { areas }),
  };
}

function describeSubject(observation: Observation): string {
  return t('report.findings.subject', { ...buildClause(observation) });
}

function describeObservation(observation: Observation): string {
  return t('report.findings.clause', { ...buildClause(observation) });
}

function joinClauses(first: string, second?: string): string {
  return capitalizeSentence(second ? t('report.findings.pair', { first, second }) : first);
}

/** Names a shared location or adjective once. */
function describePair(first: Observation, second: Observation): string {
  const [clause, other] = [buildClause(first), buildClause(second)];
  if (clause.location !== other.location) {
    return joinClauses(describeObservation(first), describeObservation(second));
  }
  const otherSubject = other.adjective === clause.adjective ? other.noun : describeSubject(second);
  return joinClauses(
    t('report.findings.clause', { ...clause, noun: formatList([clause.noun, otherSubject]) }),
  );
}

/** "Oil-prone" already says that a zone has shine and pores, so the second clause omits them. */
function describeOilProneFace(zones: readonly ZoneSummary[]): string {
  const oilyZones = zones.filter(isOilProne).map(({ zone }) => zone);
  const [other] = listObservations(
    zones.map((result) => ({
      ...result,
      oil: null,
      poreSize: isOilProne(result) ? null : result.poreSize,
    })),
  );
  const isInOilyZones =
    other?.results.length === oilyZones.length && other.results.every(isOilProne);
  return joinClauses(
    oilyZones.length >= MIN_WHOLE_FACE_ZONE_COUNT
      ? t('report.findings.oilProneFace')
      : t('report.findings.oilProne', { areas: describeAreas(oilyZones) }),
    other && (isInOilyZones ? describeSubject(other) : describeObservation(other)),
  );
}

/** A list that version 1.1.0 stored has pore scores only, and those support no such claim. */
function describeBalancedFace(zones: readonly ZoneSummary[]): string {
  const hasAllScores = (result: ZoneSummary) => METRICS.every((metric) => result[metric] !== null);
  if (!zones.some(hasAllScores)) return t('report.title');
  return t(
    zones.every(hasAllScores) ? 'report.findings.balanced' : 'report.findings.balancedInPart',
  );
}

/** Sums a report up in one sentence: its oil-prone zones and its highest scores that need care. */
export function describeFinding(zones: readonly ZoneSummary[]): string {
  if (zones.some(isOilProne)) return describeOilProneFace(zones);

  const [first, second] = listObservations(zones);
  if (!first) return describeBalancedFace(zones);
  if (getBand(first.score) === 'mild') {
    return joinClauses(t('report.findings.mostlyBalanced'), describeObservation(first));
  }
  return second ? describePair(first, second) : joinClauses(describeObservation(first));
}
