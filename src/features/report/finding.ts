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
  subject: string;
  location: string;
}

const isSimilar = (score: number, topScore: number) =>
  getBand(score) === getBand(topScore) || topScore - score <= MAX_SIMILAR_DIFFERENCE;

const isOilProne = ({ poreType }: ZoneSummary) => poreType === 'oil_prone';

function listObservations(zones: readonly ZoneSummary[]): Observation[] {
  return METRICS.map((metric) => {
    const getScore = (result: ZoneSummary) => result[metric] ?? 0;
    const score = Math.max(...zones.map(getScore));
    const results = zones
      .filter((result) => needsCare(metric, result[metric]) && isSimilar(getScore(result), score))
      .sort((first, second) => getScore(second) - getScore(first));
    return { metric, score, results };
  })
    .filter(({ metric, score }) => needsCare(metric, score))
    .sort((first, second) => second.score - first.score);
}

function describeSubject({ metric, score, results }: Observation): string {
  if (metric === 'poreSize' && results.every(({ poreType }) => poreType === 'firmness_related')) {
    const isTeardrop = results.every(({ poreShape }) => poreShape === 'teardrop');
    return t(isTeardrop ? 'report.findings.teardrop' : 'report.findings.stretched');
  }
  const high = t(`report.findings.bands.${getBand(score)}`);
  const low = t(`report.findings.bands.${getBand(results.at(-1)?.[metric] ?? score)}`);
  return t('report.findings.subject', {
    band: low === high ? high : t('report.findings.bandRange', { low, high }),
    noun: t(`report.findings.nouns.${metric}`),
  });
}

function buildClause(observation: Observation): Clause {
  if (observation.results.length >= MIN_WHOLE_FACE_ZONE_COUNT) {
    return { subject: describeSubject(observation), location: t('report.findings.acrossFace') };
  }
  const highestZone = observation.results[0]?.zone;
  const area = AREAS.find((zones) => zones.some((zone) => zone === highestZone));
  const results = observation.results.filter(({ zone }) => area?.includes(zone));
  const areas = describeAreas(results.map(({ zone }) => zone));
  return {
    subject: describeSubject({ ...observation, results }),
    location: t('report.findings.inAreas', { areas }),
  };
}

function describeObservation(observation: Observation): string {
  return t('report.findings.clause', { ...buildClause(observation) });
}

function joinClauses(first: string, second?: string): string {
  return capitalizeSentence(second ? t('report.findings.pair', { first, second }) : first);
}

/** Names a shared location once. */
function describePair(first: Observation, second: Observation): string {
  const [{ subject, location }, other] = [buildClause(first), buildClause(second)];
  if (location !== other.location) {
    return joinClauses(describeObservation(first), describeObservation(second));
  }
  return joinClauses(
    t('report.findings.clause', { subject: formatList([subject, other.subject]), location }),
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
  return joinClauses(
    oilyZones.length >= MIN_WHOLE_FACE_ZONE_COUNT
      ? t('report.findings.oilProneFace')
      : t('report.findings.oilProne', { areas: describeAreas(oilyZones) }),
    other && describeObservation(other),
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
    return joinClauses(t('report.findings.mostlyCalm'), describeObservation(first));
  }
  return second ? describePair(first, second) : joinClauses(describeObservation(first));
}
