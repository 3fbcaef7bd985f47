import { observer } from 'mobx-react-lite';
import { NotFound } from '../shell/NotFound';
import { useStores } from '../shell/stores';
import { Completed, Stopped } from './Outcome';
import { Running } from './Running';

export const ExtractionScreen = observer(function ExtractionScreen() {
  const { job } = useStores().extraction;
  if (!job) return <NotFound />;
  if (job.state === 'running') return <Running />;
  return job.state === 'completed' ? <Completed job={job} /> : <Stopped job={job} />;
});
