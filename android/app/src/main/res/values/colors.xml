<resources>
    <color name="icon_background">#C2452A</color>
    <color name="header">#C2452A</color>
    <color name="primary">#C2452A</color>
</resources>
