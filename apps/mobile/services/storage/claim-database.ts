/** On a phone the app is the database's only user. */
export async function claimDatabase(): Promise<void> {}
