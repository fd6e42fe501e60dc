import AppText, { Span } from './AppText';

/** Authored English in which German stands between asterisks. */
export default function MixedText({ children, ...props }) {
  return (
    <AppText {...props}>
      {children.split('*').map((part, index) => (
        <Span key={index} german={index % 2 === 1} bold={index % 2 === 1}>
          {part}
        </Span>
      ))}
    </AppText>
  );
}
