let openDialogCount = 0;

/**
 * Android reports a picker, share sheet or prompt as the app going to the background. Device
 * adapters pass the dialog's result through this function, so that the app lock ignores it.
 */
export async function trackSystemDialog<Result>(result: Promise<Result>): Promise<Result> {
  openDialogCount += 1;
  try {
    return await result;
  } finally {
    openDialogCount -= 1;
  }
}

export function isSystemDialogOpen(): boolean {
  return openDialogCount > 0;
}
