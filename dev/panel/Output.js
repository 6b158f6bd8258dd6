const LABELS = {share: 'Share sheet', document: 'File', gallery: 'Gallery', link: 'Link'};

/** Something that leaves the app: a text, or a file that can be downloaded. */
const Output = ({output: {kind, text, fileName, url}}) => (
  <div className="output">
    {/\.(jpg|png)$/.test(fileName) && <img src={url} alt="" />}
    <p>
      <b>{LABELS[kind]}</b>
      {text ?? (
        <a href={url} download={fileName}>
          {fileName}
        </a>
      )}
    </p>
  </div>
);

export default Output;
