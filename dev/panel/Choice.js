/** A row of exclusive buttons. `options` maps each value to its label. */
const Choice = ({label, options, value, onChange}) => (
  <div className="row" role="group" aria-label={label}>
    <span>{label}</span>
    <div className="choice">
      {Object.entries(options).map(([option, text]) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {text}
        </button>
      ))}
    </div>
  </div>
);

export default Choice;
