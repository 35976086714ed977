import type { IconName } from '@/components/Icon';
import type { strings } from '@/i18n/locales/en';

interface LibraryGroup {
  name: keyof typeof strings.library.groups;
  isForEditors?: boolean;
  links: {
    name: keyof typeof strings.library.links;
    href: string;
    icon: IconName;
    isForMembers?: boolean;
  }[];
}

export const LIBRARY_GROUPS: LibraryGroup[] = [
  {
    name: 'songs',
    links: [
      { name: 'favorites', href: '/favorites', icon: 'favorite-border' },
      { name: 'history', href: '/history', icon: 'history' },
      { name: 'downloads', href: '/downloads', icon: 'save-alt' },
      { name: 'sync', href: '/sync', icon: 'sync', isForMembers: true },
    ],
  },
  {
    name: 'together',
    links: [
      { name: 'community', href: '/community', icon: 'people-outline' },
      { name: 'join', href: '/join', icon: 'cast' },
    ],
  },
  {
    name: 'contribute',
    links: [
      { name: 'suggest', href: '/suggest', icon: 'lightbulb-outline' },
      { name: 'contribute', href: '/contribute', icon: 'edit-note' },
      { name: 'submissions', href: '/submissions', icon: 'task-alt' },
    ],
  },
  {
    name: 'editor',
    isForEditors: true,
    links: [
      { name: 'review', href: '/review', icon: 'rule' },
      { name: 'duplicates', href: '/editor/duplicates', icon: 'call-merge' },
      { name: 'hidden', href: '/editor/hidden', icon: 'visibility-off' },
      { name: 'import', href: '/editor/import', icon: 'upload' },
      { name: 'export', href: '/editor/export', icon: 'download' },
    ],
  },
];
