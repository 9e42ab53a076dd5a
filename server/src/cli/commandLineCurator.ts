/** Who the change log names for a command: the account that runs it, seen through `sudo`. */
export function commandLineCurator(): string {
  const { SUDO_USER, USER, USERNAME } = process.env;
  const account = SUDO_USER || USER || USERNAME;
  return account ? `${account} (command line)` : 'command line';
}
