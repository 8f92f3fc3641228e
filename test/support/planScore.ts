/** Scores `teams`, one for each change of `production`, by the objectives of the dresser plan. */
export function scorePlan(production, teams, absentIds) {
  const score = { unstaffed: 0, unfilled: 0, moved: 0 };
  production.changes.forEach(({ dresserIds }, index) => {
    if (teams[index].length === 0) score.unstaffed += 1;
    score.unfilled += dresserIds.length - teams[index].length;
    score.moved += dresserIds.filter((id) => !absentIds.includes(id) && !teams[index].includes(id)).length;
  });
  return score;
}
