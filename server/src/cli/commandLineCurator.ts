/** Who the change log names for a command: the account that runs it, seen through `sudo`. */
export function commandLineCurator(): string {
  const account = process.env.SUDO_USER || process.env.USER || process.env.USERNAME;
  return account ? `${account} (command line)` : 'command line';
}
