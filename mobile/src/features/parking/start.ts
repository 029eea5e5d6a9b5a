export function startParking(_signal: AbortSignal) {}
