import { augmentPlan } from '@dangbeon/rules/coverage/augmentPlan.js';
import {
  compareCosts,
  createGreedyPlan,
  explainOpenSlots,
  getPlanCosts,
  isPlanValid,
} from '@dangbeon/rules/coverage/plans.js';
import loadHighs from 'highs';
import { buildWeekModel } from './weekModel.js';

const SOLVER_OPTIONS = {
  output_flag: false,
  // The objective is a whole number, so a gap under 1 proves the optimum down to the last tie-break.
  mip_rel_gap: 0,
  mip_abs_gap: 0.5,
  // With a feasible start, these steps cost the benchmark's weeks more time than they save.
  mip_heuristic_run_feasibility_jump: false,
  mip_heuristic_run_root_reduced_cost: false,
  mip_allow_restart: false,
  mip_pool_soft_limit: 100,
};

/**
 * @typedef {object} Proposal
 * @property {import('@dangbeon/rules/coverage/plans.js').Plan} plan
 * @property {object[]} openSlots The result of `explainOpenSlots`.
 * @property {boolean} isOptimal True once no better plan can exist.
 */

/**
 * Calls `onProposal` with the greedy plan and then with each better one. It blocks the thread until
 * the optimum is proved.
 * @param {import('@dangbeon/rules/coverage/plans.js').Problem} problem
 * @param {(proposal: Proposal) => void} onProposal
 */
export async function searchPlans(problem, onProposal) {
  const greedyPlan = createGreedyPlan(problem);
  let bestCosts = getPlanCosts(problem, greedyPlan);

  function proposePlan(plan, isOptimal) {
    const costs = getPlanCosts(problem, plan);
    // The solver works within tolerances, so only the shift rules decide what is valid and better.
    if (!isPlanValid(problem, plan) || compareCosts(costs, bestCosts) > 0) return;
    bestCosts = costs;
    onProposal({ plan, openSlots: explainOpenSlots(problem, plan), isOptimal });
  }

  const isNobodyAllowed = greedyPlan.flat().length === 0;
  proposePlan(greedyPlan, isNobodyAllowed);
  if (isNobodyAllowed) return;
  const initialPlan = augmentPlan(problem, greedyPlan);
  proposePlan(initialPlan, false);

  const highs = await loadHighs();
  const { callbackType, modelStatus } = highs.constants;
  const { model, readPlan } = buildWeekModel(problem, initialPlan);
  highs.withModel(model.toModelData(highs), (solver) => {
    solver.options.set(SOLVER_OPTIONS);
    solver.setSolution(model.getInitialSolution());
    solver.run({
      [callbackType.mipImprovingSolution]: ({ data }) =>
        proposePlan(readPlan(data.mip_solution), false),
    });
    const isOptimal = solver.getModelStatus() === modelStatus.optimal;
    proposePlan(readPlan(solver.getSolution().colValue), isOptimal);
  });
}
