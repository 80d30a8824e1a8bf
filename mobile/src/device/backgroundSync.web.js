// A browser runs nothing for a closed tab, and an open tab has its socket.
export function defineBackgroundSync() {}

export async function startBackgroundSync() {}

export async function stopBackgroundSync() {}
