import Link from 'next/link';
import { hasRole, useStaff } from '@/lib/session';
import { Brand } from '@/ui/Brand';
import { Icon } from '@/ui/Icon';
import { SECTION_GROUPS, type Section } from './sections';

interface Props {
  current: Section;
  /** On a narrow screen the sidebar is a drawer. */
  open: boolean;
  onClose: () => void;
}

export function Sidebar({ current, open, onClose }: Props) {
  const staff = useStaff();
  const groups = Object.entries(SECTION_GROUPS)
    .map(([name, sections]) => ({ name, sections: sections.filter(({ roles }) => hasRole(staff, roles)) }))
    .filter(({ sections }) => sections.length > 0);

  return (
    <>
      {open && (
        <button
          aria-label="Close the menu"
          onClick={onClose}
          className="fixed inset-0 z-30 bg-ink/50 xl:hidden"
        />
      )}
      <nav
        aria-label="Sections"
        className={`fixed inset-y-0 left-0 z-40 w-[290px] max-w-[85vw] overflow-y-auto border-r bg-white px-5 pb-5 xl:block ${open ? '' : 'hidden'}`}
      >
        <div className="flex h-16 items-center px-2">
          <Brand />
        </div>
        {groups.map(({ name, sections }) => (
          <div key={name} className="mt-5">
            <p className="mb-2 px-3 text-xs tracking-wide text-muted uppercase">{name}</p>
            <ul className="space-y-1">
              {sections.map(({ href, label, icon, Badge }) => (
                <li key={href}>
                  <Link
                    href={href}
                    prefetch={false}
                    onClick={onClose}
                    aria-current={href === current.href ? 'page' : undefined}
                    className="flex min-h-11 items-center gap-3 rounded-lg px-3 text-sm font-medium hover:bg-fill aria-[current]:bg-tint aria-[current]:text-brand"
                  >
                    <Icon icon={icon} className="size-5.5" />
                    <span className="grow">{label}</span>
                    {Badge && <Badge />}
                  </Link>
                </li>
              ))}
            </ul>
          </div>
        ))}
      </nav>
    </>
  );
}
