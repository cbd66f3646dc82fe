import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from './list-row';
import { Switch, type SwitchProps } from './switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={<Switch label={title} {...switchProps} />}
    />
  );
}
