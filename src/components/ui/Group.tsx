import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

export function Divider({ className }: { className?: string }): ReactNode {
  return <View className={clsx('h-px bg-border', className)} />;
}

interface GroupProps {
  children: ReactNode;
  className?: string;
}

/** A rounded surface with a hairline between its children. */
export function Group({ children, className }: GroupProps): ReactNode {
  return (
    <View
      className={clsx('overflow-hidden rounded-group border border-border bg-surface', className)}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider className="ml-4" />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
