/** A failure whose cause is known. `reason` picks the message under `cases.faults`. */
export class CaseFault extends Error {
    constructor(reason, cause) {
        super(`Case fault: ${reason}`, { cause });
        this.name = 'CaseFault';
        this.reason = reason;
    }
}
