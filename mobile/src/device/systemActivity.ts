let activeActivityCount = 0;

/** Wraps a call that opens a system screen (camera, gallery, share sheet), which sends the app to the background. */
export async function runSystemActivity<Result>(activity: () => Promise<Result>): Promise<Result> {
  activeActivityCount += 1;
  try {
    return await activity();
  } finally {
    activeActivityCount -= 1;
  }
}

export function isSystemActivityOpen(): boolean {
  return activeActivityCount > 0;
}
