import type { IconName } from '@/components/Icon';
import type { strings } from '@/i18n/locales/en';

export type LibraryGroupName = keyof typeof strings.library.groups;

interface LibraryLink {
  name: keyof typeof strings.library.links;
  href: string;
  icon: IconName;
  isForMembers?: boolean;
}

export const LINKS_BY_GROUP: Record<LibraryGroupName, LibraryLink[]> = {
  songs: [
    { name: 'favorites', href: '/favorites', icon: 'favorite-border' },
    { name: 'history', href: '/history', icon: 'history' },
    { name: 'downloads', href: '/downloads', icon: 'save-alt' },
    { name: 'sync', href: '/sync', icon: 'sync', isForMembers: true },
  ],
  together: [
    { name: 'community', href: '/community', icon: 'people-outline' },
    { name: 'join', href: '/join', icon: 'cast' },
  ],
  contribute: [
    { name: 'suggest', href: '/suggest', icon: 'lightbulb-outline' },
    { name: 'contribute', href: '/contribute', icon: 'edit-note' },
    { name: 'submissions', href: '/submissions', icon: 'task-alt' },
  ],
  editor: [
    { name: 'review', href: '/review', icon: 'rule' },
    { name: 'duplicates', href: '/editor/duplicates', icon: 'call-merge' },
    { name: 'hidden', href: '/editor/hidden', icon: 'visibility-off' },
    { name: 'import', href: '/editor/import', icon: 'upload' },
    { name: 'export', href: '/editor/export', icon: 'download' },
  ],
};
