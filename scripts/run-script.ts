/** Runs a script's entry function. A failure prints its message and sets a non-zero exit code. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
