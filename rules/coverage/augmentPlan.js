import { addCandidateShifts, findAutoFillObstacle } from './obstacles.js';
import { countVacancies } from './plans.js';

/**
 * Fills more vacancies along augmenting paths: a candidate takes a vacancy and gives up a shift,
 * which is then filled in the same way. This keeps coverage high even when the exact
 * search runs out of time.
 * @param {import('./plans.js').Problem} problem
 * @returns {import('./plans.js').Plan}
 */
export function augmentPlan(problem, initialPlan) {
  const { slots, candidates } = problem;
  const plan = [...initialPlan];
  const visitedSlotIndexes = new Set();

  function canWork(candidateIndex, keptIndexes, slotIndex) {
    const keptShifts = keptIndexes.map((index) => slots[index]);
    const candidate = addCandidateShifts(candidates[candidateIndex], keptShifts);
    return findAutoFillObstacle(candidate, slots[slotIndex]) === null;
  }

  /** Leaves `plan` unchanged when it returns false. */
  function fillVacancy(slotIndex) {
    visitedSlotIndexes.add(slotIndex);
    const freeIndex = plan.findIndex((indexes, index) => canWork(index, indexes, slotIndex));
    if (freeIndex !== -1) {
      plan[freeIndex] = [...plan[freeIndex], slotIndex];
      return true;
    }
    for (const [candidateIndex, assignedIndexes] of plan.entries()) {
      for (const releasedIndex of assignedIndexes) {
        if (visitedSlotIndexes.has(releasedIndex)) continue;
        const keptIndexes = assignedIndexes.filter((index) => index !== releasedIndex);
        if (!canWork(candidateIndex, keptIndexes, slotIndex)) continue;
        plan[candidateIndex] = [...keptIndexes, slotIndex];
        if (fillVacancy(releasedIndex)) return true;
        plan[candidateIndex] = assignedIndexes;
      }
    }
    return false;
  }

  for (const [slotIndex, openCount] of countVacancies(problem, initialPlan).entries()) {
    // Slots that led nowhere stay visited until the plan changes.
    for (let count = 0; count < openCount && fillVacancy(slotIndex); count += 1) {
      visitedSlotIndexes.clear();
    }
  }
  return plan;
}
