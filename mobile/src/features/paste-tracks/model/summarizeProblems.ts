import type { TrackProblem } from '@thirty-west/core/oceanic';

const MAX_LISTED_PROBLEM_COUNT = 5;

/** One problem a line. */
export function summarizeProblems(problems: readonly TrackProblem[]): string {
  const lines = problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(({ description }) => description);
  const unlistedCount = problems.length - lines.length;
  return [...lines, ...(unlistedCount > 0 ? [`And ${unlistedCount} more.`] : [])].join('\n');
}
