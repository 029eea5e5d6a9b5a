export function startAccount(_signal: AbortSignal) {}
