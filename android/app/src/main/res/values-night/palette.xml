<resources>
    <color name="page">#0F1419</color>
    <color name="info">#64B5F6</color>
    <bool name="is_light_theme">false</bool>
</resources>
