/** A refusal that the owner can act on. `code` names its message in the locale files, and `params` fills it. */
export class RuleError extends Error {
  constructor(code, { field, ...params } = {}) {
    super(field ? `${field}: ${code}` : code);
    this.name = 'RuleError';
    this.code = code;
    this.field = field;
    this.params = params;
  }
}
