/** Android needs no call: plugins/with-hidden-recents-preview.ts configures its activity. */
export async function hideAppSwitcherPreview(): Promise<void> {}
