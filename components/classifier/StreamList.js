import { displayCode, findEntry } from '../../domain/catalogue/entries';
import { ownWording } from '../../domain/classifier/wording';
import { useText } from '../../hooks/useText';
import { Fold } from '../cards';
import { Notice, Section } from '../common';
import { CreateCasesButton } from './CreateCasesButton';
import { Proposal } from './Proposal';

/** The wastes of a list, each folded to its code. `questionsAt` gives one's `answers` and `onAnswer`. */
export const StreamList = ({ streams, questionsAt }) => {
    const { t, language } = useText();
    return (
        <Section title={t('classifier.streams.title', { count: streams.length })}>
            {streams.map((stream, at) =>
                stream.code ? (
                    <Fold
                        key={at}
                        title={`${displayCode(stream.code)} · ${stream.text}`}
                        subtitle={[
                            ownWording(findEntry(stream.code).description[language]),
                            t(`classifier.confidence.${stream.confidence}`),
                        ].join('\n')}
                    >
                        <Proposal result={stream} text={stream.text} {...questionsAt(at)} />
                    </Fold>
                ) : (
                    <Notice key={at} tone="warning" title={stream.text}>
                        {stream.exclusion
                            ? t('classifier.reason.possibleExclusion', {
                                  ground: t(`classifier.exclusions.${stream.exclusion}`),
                              })
                            : t('classifier.streams.unplaced')}
                    </Notice>
                ),
            )}
            <CreateCasesButton streams={streams.filter(({ exclusion }) => !exclusion)} />
        </Section>
    );
};
