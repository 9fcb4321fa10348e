/** Postgres's codes for a lost connection, a shutdown and too many clients, and the system's for the network. */
const OUTAGE_CODE =
  /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The `pg` driver gives these no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isOutage = ({ code = '', message }: { code?: string; message: string }): boolean =>
  OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);

/** 25006 refuses a write to a read-only database, which is how the embedded one and most hosted ones meet a low disk. */
export const isDiskFull = ({ code }: { code?: string }): boolean =>
  code === '53100' || code === '25006' || code === 'ENOSPC';
