<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/native-texts.ts. -->
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="fr" />
    <locale android:name="cs" />
    <locale android:name="da" />
    <locale android:name="de" />
    <locale android:name="es" />
    <locale android:name="it" />
    <locale android:name="nl" />
    <locale android:name="nb" />
    <locale android:name="pl" />
    <locale android:name="pt" />
    <locale android:name="ro" />
    <locale android:name="fi" />
    <locale android:name="sv" />
    <locale android:name="tr" />
    <locale android:name="ru" />
    <locale android:name="uk" />
    <locale android:name="he" />
    <locale android:name="ar" />
    <locale android:name="hi" />
    <locale android:name="zh-Hans" />
    <locale android:name="zh-Hant" />
    <locale android:name="ja" />
    <locale android:name="ko" />
</locale-config>
