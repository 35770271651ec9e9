export function steadied() {}
