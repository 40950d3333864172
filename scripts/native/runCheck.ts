/** Runs `assertions` and prints `description`. A failed assertion throws with `description` in its message. */
export function runCheck(description: string, assertions: () => void): void {
  try {
    assertions();
  } catch (cause) {
    throw new Error(`Check failed: ${description}`, { cause });
  }
  console.log(`ok  ${description}`);
}
