/** Returns "ACDE FGHJ", which is easier to read aloud. The server ignores the space. */
export function formatInviteCode(inviteCode: string): string {
  return inviteCode.replace(/(.{4})(?=.)/g, '$1 ');
}

export function buildInviteMessage(teamName: string, inviteCode: string): string {
  return `Join ${teamName} on Throwline. Create an account in the app, tap “Join a team” and enter this code: ${formatInviteCode(inviteCode)}`;
}
