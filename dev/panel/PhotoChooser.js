import {useState} from 'react';
import {getSceneUrl, renderScene, SCENE_NAMES} from '../samples/renderScene';

const SCENES = SCENE_NAMES.map(name => ({name, url: getSceneUrl(name)}));

const PhotoChooser = ({maxCount, onChoose}) => {
  const [selectedNames, setSelectedNames] = useState([]);

  const toggleScene = name =>
    setSelectedNames(
      selectedNames.includes(name)
        ? selectedNames.filter(other => other !== name)
        : [...selectedNames, name].slice(-maxCount),
    );

  const chooseScenes = async () => onChoose(await Promise.all(selectedNames.map(renderScene)));

  return (
    <>
      <div className="scenes">
        {SCENES.map(({name, url}) => (
          <button
            key={name}
            aria-pressed={selectedNames.includes(name)}
            onClick={() => toggleScene(name)}
          >
            <img src={url} alt={name} />
          </button>
        ))}
      </div>
      <input
        type="file"
        accept="image/*"
        aria-label="File"
        multiple={maxCount > 1}
        onChange={event => onChoose([...event.target.files].slice(0, maxCount))}
      />
      <button className="primary" disabled={selectedNames.length === 0} onClick={chooseScenes}>
        Use {selectedNames.length} selected
      </button>
    </>
  );
};

export default PhotoChooser;
