import type { StaffRole } from '@partner/domain/rules/partners';
import {
  alertCircleOutline,
  bicycleOutline,
  chatbubblesOutline,
  documentTextOutline,
  listOutline,
  mapOutline,
  peopleOutline,
  settingsOutline,
  trophyOutline,
  walletOutline,
} from 'ionicons/icons';
import type { ComponentType } from 'react';
import { PartnersBadge } from '@/partners/PartnersBadge';
import { AttentionBadge } from '@/attention/AttentionBadge';
import { SupportBadge } from '@/support/SupportBadge';

export interface Section {
  href: string;
  label: string;
  icon: string;
  /** Who may open it besides an admin. */
  roles: StaffRole[];
  /** Mounted on every page, so it can also raise an alert. */
  Badge?: ComponentType;
}

const DISPATCH: Section = {
  href: '/',
  label: 'Dispatch',
  icon: mapOutline,
  roles: ['operations', 'support'],
};

export const SECTION_GROUPS: Record<string, Section[]> = {
  Deliveries: [
    DISPATCH,
    {
      href: '/attention/',
      label: 'Needs attention',
      icon: alertCircleOutline,
      Badge: AttentionBadge,
      roles: ['operations', 'support'],
    },
    {
      href: '/support/',
      label: 'Support',
      icon: chatbubblesOutline,
      roles: ['support'],
      Badge: SupportBadge,
    },
    {
      href: '/partners/',
      label: 'Partners',
      icon: bicycleOutline,
      roles: ['operations'],
      Badge: PartnersBadge,
    },
  ],
  Money: [
    { href: '/payouts/', label: 'Payouts', icon: walletOutline, roles: ['operations'] },
    { href: '/incentives/', label: 'Incentives', icon: trophyOutline, roles: ['operations'] },
    { href: '/statement/', label: 'Statement', icon: documentTextOutline, roles: ['operations'] },
  ],
  Office: [
    { href: '/staff/', label: 'Staff', icon: peopleOutline, roles: [] },
    { href: '/audit/', label: 'Audit log', icon: listOutline, roles: [] },
    { href: '/settings/', label: 'Settings', icon: settingsOutline, roles: [] },
  ],
};

const ORDER_FORMS = /^\/orders\/(new|correct)/;

/** Order pages belong to Dispatch, and their forms are closed to support staff. */
export const sectionAt = (pathname: string): Section =>
  Object.values(SECTION_GROUPS)
    .flat()
    .find(({ href }) => href !== '/' && `${pathname}/`.startsWith(href)) ??
  (ORDER_FORMS.test(pathname) ? { ...DISPATCH, roles: ['operations'] } : DISPATCH);
