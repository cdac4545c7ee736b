import { location } from 'ionicons/icons';
import { Icon } from './Icon';

export function Brand({ name = 'Malda Delivery' }: { name?: string }) {
  return (
    <span className="flex items-center gap-2.5 text-lg font-semibold text-brand-deep">
      <Icon icon={location} className="size-8 rounded-lg bg-brand p-1.5 text-white" />
      {name}
    </span>
  );
}
