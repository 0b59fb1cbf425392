import { Announcement } from './Announcement';
import { Text, type TextProps } from './Text';

/** An error message that screen readers announce on every platform. */
export function ErrorText({ children, ...props }: TextProps & { children: string }) {
  return (
    <>
      <Text role="alert" variant="label" tone="bad" {...props}>
        {children}
      </Text>
      <Announcement message={children} />
    </>
  );
}
