import {useMemo, useState} from 'react';

import {ModalQueueContext} from '../hooks/useModalQueue';

/** Holds the queue of useIsModalShown. It is mounted once, above every screen and overlay. */
const ModalQueueProvider = ({children}) => {
  const [modalIds, setModalIds] = useState([]);
  const queue = useMemo(() => [modalIds, setModalIds], [modalIds]);

  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
};

export default ModalQueueProvider;
