import type { ReactElement, ReactNode } from 'react';

import { useState } from 'react';

const COPIED_LABEL_DURATION_MS = 1000;

export function Section(props: {
  children: ReactNode;
  hint?: ReactNode;
  title: string;
}): ReactElement {
  return (
    <section>
      <h2>{props.title}</h2>
      {props.hint && <p>{props.hint}</p>}
      {props.children}
    </section>
  );
}

export function Row(props: { children?: ReactNode; detail?: string; label: string }): ReactElement {
  return (
    <div className="row">
      <span title={props.detail}>
        {props.label} <small>{props.detail}</small>
      </span>
      {props.children}
    </div>
  );
}

export function CopyButton({ text }: { text: string }): ReactElement {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText(): Promise<void> {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), COPIED_LABEL_DURATION_MS);
  }

  return (
    <button className="copy" onClick={copyText} title="Copy">
      {isCopied ? 'Copied' : text}
    </button>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  onChange: (value: Value) => void;
  options: [value: Value, label: string][];
  value: Value;
}

export function ChoiceRow<Value>({
  label,
  onChange,
  options,
  value,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <Row label={label}>
      <div aria-label={label} className="choice" role="group">
        {options.map(([optionValue, optionLabel]) => (
          <button
            aria-pressed={optionValue === value}
            key={optionLabel}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </Row>
  );
}
