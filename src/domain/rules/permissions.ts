import type { SitePhoto, Task } from '../records/job';
import type { Member } from '../records/team';

export function canSignAssessments(member: Member): boolean {
  return member.role === 'owner' || member.canSignAssessments;
}

export function canSetTaskDone(member: Member, task: Task): boolean {
  return member.role === 'owner' || task.assigneeId === member.id;
}

export function canEditSitePhoto(member: Member, sitePhoto: SitePhoto): boolean {
  return member.role === 'owner' || sitePhoto.addedBy === member.id;
}
