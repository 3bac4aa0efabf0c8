/** Why a text or file cannot be imported. `code` names its message under `refusals` in the strings. */
export class ImportRefusal extends Error {
    constructor(code, options) {
        super(code, options);
        this.name = 'ImportRefusal';
        this.code = code;
    }
}
