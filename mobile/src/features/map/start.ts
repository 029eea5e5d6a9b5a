export function startMap(_signal: AbortSignal) {}
