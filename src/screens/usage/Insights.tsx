import type {CycleFindings, Insight} from '#common/usage';
import type {IconName} from '../../components/basics/Icon';
import {Callout} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {useNav} from '../../navigation/routes';

const LEADS: Record<Insight['kind'], {icon: IconName; message: string}> = {
  upload_jump: {icon: 'upload', message: 'See what uploads so much'},
  rise: {icon: 'chart-line', message: 'See what uses the most data'},
  heavy_days: {icon: 'download', message: 'See what makes a heavy day'},
  outgrown_plan: {icon: 'speedometer', message: 'See your options'},
};

export function Insights({insights}: Pick<CycleFindings, 'insights'>) {
  const navigation = useNav();
  return insights.length > 0 ? (
    <Card title="What stands out">
      {insights.map(({kind, text, guideId}) => (
        <Callout
          key={kind}
          tone="info"
          title={text}
          {...LEADS[kind]}
          onPress={() => navigation.navigate('Guide', {articleId: guideId})}
        />
      ))}
    </Card>
  ) : null;
}
