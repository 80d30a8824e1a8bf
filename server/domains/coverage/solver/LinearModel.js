/** Collects the variables and constraints of a minimization problem in the layout that HiGHS takes. */
export class LinearModel {
  #variables = [];
  #constraints = [];

  /**
   * Adds a non-negative variable, which is 0 or 1 if `isBinary`, and returns its index.
   * @param {{ cost: number, initialValue: number, isBinary?: boolean }} variable
   */
  addVariable(variable) {
    return this.#variables.push(variable) - 1;
  }

  /** @param {Array<[variableIndex: number, coefficient: number]>} terms Their sum is at most `upper`. */
  addConstraint(terms, upper) {
    this.#constraints.push({ terms: terms.filter(([, coefficient]) => coefficient !== 0), upper });
  }

  /** Returns the sum of `terms` in the initial solution. */
  evaluateTerms(terms) {
    return terms.reduce(
      (total, [index, coefficient]) => total + coefficient * this.#variables[index].initialValue,
      0,
    );
  }

  getInitialSolution() {
    return { colValue: this.#variables.map((variable) => variable.initialValue) };
  }

  toModelData(highs) {
    const { integer, continuous } = highs.constants.variableType;
    const size = { numCols: this.#variables.length, numRows: this.#constraints.length };
    const terms = this.#constraints.flatMap((constraint) => constraint.terms);
    const starts = [0];
    for (const constraint of this.#constraints)
      starts.push(starts.at(-1) + constraint.terms.length);
    return {
      ...size,
      colCost: this.#variables.map((variable) => variable.cost),
      colLower: this.#variables.map(() => 0),
      colUpper: this.#variables.map(({ isBinary }) => (isBinary ? 1 : Infinity)),
      integrality: this.#variables.map(({ isBinary }) => (isBinary ? integer : continuous)),
      rowLower: this.#constraints.map(() => -Infinity),
      rowUpper: this.#constraints.map((constraint) => constraint.upper),
      matrix: {
        ...size,
        format: 'csr',
        starts,
        indices: terms.map(([index]) => index),
        values: terms.map(([, coefficient]) => coefficient),
      },
    };
  }
}
