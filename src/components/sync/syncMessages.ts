import type { PendingWrite } from '@sunweeks/domain/pendingWrite';
import { MAX_CHILD_COUNT } from '@sunweeks/domain/userDocuments';
import type { SyncNotice } from '../../store/slices/syncStatusSlice';

export function getSyncNoticeMessage(notice: SyncNotice): string {
  switch (notice.kind) {
    case 'child_deleted':
      return "A change wasn't saved, because that child was deleted on another device.";
    case 'child_limit_reached':
      return `A child wasn't added, because your family already has ${MAX_CHILD_COUNT}.`;
    case 'save_has_assignments': {
      const campName = 'camp_name' in notice.write ? notice.write.camp_name : 'A camp';
      return `${campName} is still saved, because it was assigned on another device.`;
    }
    case 'storage_failed':
      return "Your phone couldn't store your changes. Keep Sunweeks open until they sync.";
  }
}

/** Returns a phrase that completes "We couldn't …". */
export function describeWrite(write: PendingWrite): string {
  switch (write.type) {
    case 'complete_onboarding':
    case 'change_zip':
      return 'save your ZIP code';
    case 'change_summer_range':
      return 'change your summer dates';
    case 'add_child':
      return 'add a child';
    case 'update_child':
      return "change a child's details";
    case 'delete_child':
      return 'delete a child';
    case 'save_camp':
      return `save ${write.camp_name}`;
    case 'unsave_camp':
      return `remove ${write.camp_name} from Saved`;
    case 'assign_session':
      return `assign ${write.camp_name}`;
    case 'remove_assignment':
      return 'remove an assignment';
    case 'submit_feedback':
      return 'send your message';
  }
}
