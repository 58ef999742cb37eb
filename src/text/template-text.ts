import type { TemplateId, TemplateNames } from '@/domain/templates/templates';

type TemplateText = TemplateNames & { title: string; summary: string; question: string };

export const TEMPLATE_TEXTS: Record<TemplateId, TemplateText> = {
  work: {
    title: 'Quiet at work',
    summary: 'Vibrate on weekdays, 9 to 5',
    question: 'When are you at work?',
    profileName: 'Work',
    eventName: 'Office hours',
  },
  car: {
    title: 'In the car',
    summary: 'Bluetooth on, media up',
    question: 'How can the phone tell that it is in the car?',
    profileName: 'Car',
    eventName: 'Driving',
  },
  night: {
    title: 'Dim at night',
    summary: 'Low brightness, do not disturb',
    question: 'When do you sleep?',
    profileName: 'Night',
    eventName: 'Bedtime',
  },
  meetings: {
    title: 'Meetings',
    summary: 'Silent while your calendar is busy',
    question: 'Which entries are meetings?',
    profileName: 'Meeting',
    eventName: 'Meetings',
  },
  battery: {
    title: 'Save battery',
    summary: 'When the battery drops to 20%',
    question: 'When should it start saving?',
    profileName: 'Saver',
    eventName: 'Low battery',
  },
};
